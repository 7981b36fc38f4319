<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development mailbox</title>
    <link rel="icon" href="data:,">
    <style>
      body { max-width: 640px; margin: 32px auto; padding: 0 16px; font: 15px/1.4 system-ui, sans-serif; }
      details { padding: 12px 0; border-top: 1px solid #e5e5e5; }
      summary { cursor: pointer; font-weight: 600; overflow-wrap: anywhere; }
      small, p { color: #666666; font-weight: 400; }
      iframe { width: 100%; height: 460px; margin-top: 12px; border: 0; border-radius: 12px; }
    </style>
  </head>
  <body>
    <h1>Development mailbox</h1>
    <p>The server keeps email here instead of sending it, newest first. <a href="">Reload</a></p>
    {% for email in emails %}
    <details {% if forloop.first %}open{% endif %}>
      <summary>{{ email.subject }} <small>to {{ email.to|join:", " }}</small></summary>
      <iframe sandbox title="{{ email.subject }}" srcdoc="{{ email.html|default:email.text }}"></iframe>
    </details>
    {% empty %}
    <p>No email yet. Ask for a code on the app’s Sign in screen.</p>
    {% endfor %}
  </body>
</html>
