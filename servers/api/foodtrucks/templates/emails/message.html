<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #000000 !important; color: #ffffff !important; }
        .card { background: #1c1c1e !important; }
        .brand { color: #4da3ff !important; }
        .highlight { background: #12284a !important; }
        .footer { color: #ababab !important; }
      }
    </style>
  </head>
  {# Mail clients need table layout and inline styles. #}
  <body style="margin: 0; background: #f5f5f5; color: #000000; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word">
            <tr>
              <td class="card" style="padding: 24px 24px 8px; background: #ffffff; border-radius: 20px">
                <p class="brand" style="margin: 0 0 16px; color: #0066d6; font-size: 16px; font-weight: 700">Foodtruck Finder</p>
                <h1 style="margin: 0 0 16px; font-size: 20px; line-height: 26px">{{ heading }}</h1>
                {% if code %}
                <p class="highlight" style="margin: 0 0 16px; padding: 16px 8px; background: #e5eefb; border-radius: 12px; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
                {% endif %}
                {% for paragraph in paragraphs %}
                <p style="margin: 0 0 16px; font-size: 15px; line-height: 22px">{{ paragraph }}</p>
                {% endfor %}
                {% if detail_lines %}
                <p class="highlight" style="margin: 0 0 16px; padding: 12px 16px; background: #e5eefb; border-radius: 12px; font-size: 14px; line-height: 24px">{{ detail_lines|join:"<br>" }}</p>
                {% endif %}
              </td>
            </tr>
            <tr>
              <td class="footer" style="padding: 16px 24px; color: #666666; font-size: 13px; line-height: 18px">{{ footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
