<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Outbox · Daymark</title>
<style>
:root { color-scheme: light dark; --divider: light-dark(#D8D1C2, #38444B); --muted: light-dark(#4C5860, #A9B3B9); }
body { max-width: 720px; margin: 0 auto; padding: 32px 16px; font: 16px/1.5 system-ui, sans-serif; background: light-dark(#F4EFE4, #12171A); color: light-dark(#1C2429, #ECE7DB); }
h1 { margin: 0; }
p, small { color: var(--muted); }
a { color: light-dark(#2A6650, #86C7A8); }
details { margin-top: 12px; overflow: hidden; border: 1px solid var(--divider); border-radius: 12px; background: light-dark(#FCFAF5, #1B2226); }
summary { padding: 12px 16px; cursor: pointer; overflow-wrap: anywhere; }
small { display: block; }
details p { margin: 0; padding: 0 16px 12px; white-space: pre-wrap; overflow-wrap: anywhere; }
iframe { display: block; width: 100%; height: 500px; border: 0; border-top: 1px solid var(--divider); }
</style>
</head>
<body>
<h1>Outbox</h1>
<p>Messages that the development server would have sent, newest first. <a href="">Refresh</a></p>
{% for email in emails %}
<details name="email"{% if loop.first %} open{% endif %}>
<summary><strong>{{ email.subject }}</strong><small>To {{ email.to }} · {{ email.sent_at.format("%-d %b %Y, %H:%M:%S UTC") }}</small></summary>
<iframe title="{{ email.subject }}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="&lt;base target=_blank&gt;{{ email.html }}"></iframe>
</details>
{% else %}
<p>Nothing has been sent yet. Ask for a sign-in code in the app.</p>
{% endfor %}
{% if !text_messages.is_empty() %}<h2>Text messages</h2>{% endif %}
{% for sms in text_messages %}
<details{% if loop.first %} open{% endif %}>
<summary><strong>To {{ sms.to }}</strong><small>{{ sms.sent_at.format("%-d %b %Y, %H:%M:%S UTC") }}</small></summary>
<p>{{ sms.text }}</p>
</details>
{% endfor %}
</body>
</html>
