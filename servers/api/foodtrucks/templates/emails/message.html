<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  {# Mail clients need table layout and inline styles. #}
  <body style="margin: 0; background: #f5f5f5; color: #000000; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
            <tr>
              <td style="padding: 32px 24px 16px; background: #ffffff; border-radius: 20px">
                <p style="margin: 0 0 16px; color: #0066d6; font-size: 16px; font-weight: 700">Foodtruck Finder</p>
                <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px">{{ heading }}</h1>
                {% if code %}
                <p style="margin: 0 0 16px; padding: 16px; background: #e5eefb; border-radius: 12px; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
                {% endif %}
                {% for paragraph in paragraphs %}
                <p style="margin: 0 0 16px; font-size: 15px; line-height: 22px">{{ paragraph }}</p>
                {% endfor %}
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 24px; color: #666666; font-size: 13px; line-height: 18px">{{ footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
