<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Full Ask weekly summary</title>
    <style>
      body { margin: 0; background: #030712; color: #cbd5e1; font: 17px/1.5 system-ui, sans-serif; }
      main { max-width: 24rem; margin: 20vh auto 0; padding: 0 20px; }
      h1 { color: #f8fafc; font-size: 32px; font-weight: 300; line-height: 1.1; }
      button { width: 100%; height: 54px; border: 0; border-radius: 14px; background: #34d399; color: #022c22; font: inherit; font-weight: 700; }
    </style>
  </head>
  <body>
    <main>
      {% if state == "confirm" %}
      <h1>Stop the weekly summary?</h1>
      <form method="post"><button>Unsubscribe</button></form>
      {% elif state == "done" %}
      <h1>You're unsubscribed.</h1>
      <p>You can turn the summary back on in the app's Settings.</p>
      {% else %}
      <h1>This link doesn't work.</h1>
      <p>You can turn the summary off in the app's Settings.</p>
      {% endif %}
    </main>
  </body>
</html>
