<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{% block title %}{% endblock %}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #12171A !important; }
  .card { background: #1B2226 !important; border-color: #38444B !important; border-top-color: #E4572E !important; }
  .panel { background: #263036 !important; }
  .button { background: #ECE7DB !important; color: #1C2429 !important; }
  .text { color: #ECE7DB !important; }
  .muted { color: #A9B3B9 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F4EFE4">
<div style="display:none;max-height:0;overflow:hidden">{% block preview %}{% endblock %}</div>
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#F4EFE4">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;overflow-wrap:anywhere;font:17px/1.5 'Atkinson Hyperlegible Next',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td class="text" style="padding:0 4px 16px;font-size:22px;font-weight:800;color:#1C2429"><span style="color:#E4572E" aria-hidden="true">&#9650;</span> Daymark</td></tr>
<tr><td class="card text" style="padding:28px;background:#FCFAF5;border:1px solid #D8D1C2;border-top:4px solid #E4572E;border-radius:12px;color:#1C2429">
{% block content %}{% endblock %}
</td></tr>
<tr><td class="muted" style="padding:16px 4px 0;font-size:14px;color:#4C5860">{% block footer %}{% endblock %}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
