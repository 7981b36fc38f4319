<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ texts.title }} · Foodtruck Finder</title>
    <link rel="icon" href="data:,">
    <style>
      :root { color-scheme: light dark; --surface: #f5f5f5; --card: #ffffff; --text: #000000; --secondary: #666666; --primary: #0066d6; --on-primary: #ffffff; --error: #b3261e; }
      @media (prefers-color-scheme: dark) {
        :root { --surface: #000000; --card: #1c1c1e; --text: #ffffff; --secondary: #ababab; --primary: #4da3ff; --on-primary: #000000; --error: #ffb4ab; }
      }
      * { box-sizing: border-box; }
      body { margin: 0; padding: 32px 16px; background: var(--surface); color: var(--text); font: 15px/1.45 system-ui, sans-serif; }
      main { max-width: 440px; margin: auto; padding: 24px; border-radius: 20px; background: var(--card); overflow-wrap: anywhere; }
      header { color: var(--primary); font-weight: 700; }
      h1 { margin: 12px 0 8px; font-size: 28px; line-height: 1.2; }
      p { color: var(--secondary); }
      strong { color: var(--text); }
      label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 600; }
      input, button { width: 100%; min-height: 48px; padding: 0 12px; font: inherit; font-size: 16px; }
      input { border: 1px solid var(--secondary); border-radius: 10px; background: none; color: inherit; }
      button { margin-top: 16px; border: 0; border-radius: 12px; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
      button.destructive { background: var(--error); }
      a { display: block; margin-top: 8px; padding: 12px; color: var(--primary); text-align: center; }
      [role="alert"] { margin: 6px 0 0; color: var(--error); font-size: 13px; }
    </style>
  </head>
  <body>
    <main>
      <header>Foodtruck Finder</header>
      {% if step == "deleted" %}
      <h1>{{ texts.deleted_title }}</h1>
      <p>{{ texts.deleted_message }}</p>
      {% elif step == "no_account" %}
      <h1>{{ texts.no_account_title }}</h1>
      <p>{{ texts.no_account_message }}</p>
      <a href="">{{ texts.start_again }}</a>
      {% else %}
      <h1>{{ texts.title }}</h1>
      <p>{{ texts.consequences }}</p>
      <form method="post">
        {% if step == "email" %}
        <label for="email">{{ texts.email_label }}</label>
        <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
        {% if error %}<p role="alert">{{ error }}</p>{% endif %}
        <button>{{ texts.send_code }}</button>
        {% else %}
        <p>{{ texts.code_sent }} <strong>{{ email }}</strong>.</p>
        <input name="email" type="hidden" value="{{ email }}">
        <label for="code">{{ texts.code_label }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
        {% if error %}<p role="alert">{{ error }}</p>{% endif %}
        <button class="destructive">{{ texts.delete }}</button>
        <a href="">{{ texts.start_again }}</a>
        {% endif %}
      </form>
      {% endif %}
    </main>
  </body>
</html>
