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
<tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;overflow-wrap:anywhere;font:17px/1.5 'Atkinson Hyperlegible Next',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td class="text" style="padding:0 4px 16px;font-size:22px;font-weight:800;color:#1C2429">{#- The mark is drawn with boxes, since many mail clients block images. -#}
<span aria-hidden="true" style="display:inline-block;width:32px;margin-right:10px;padding:6px 0 5px;background:#24363F;border-radius:8px;vertical-align:middle"><span style="display:block;width:8px;height:7px;margin:0 auto;background:#FCFAF5;border-radius:3px 3px 0 0"></span><span style="display:block;width:10px;height:7px;margin:0 auto;background:#E4572E"></span><span style="display:block;width:12px;height:7px;margin:0 auto;background:#FCFAF5"></span></span><span style="vertical-align:middle">Daymark</span></td></tr>
<tr><td class="card text" style="padding:24px;background:#FCFAF5;border:1px solid #D8D1C2;border-top:4px solid #E4572E;border-radius:12px;color:#1C2429">
{% block content %}{% endblock %}
</td></tr>
<tr><td class="muted" style="padding:16px 4px 0;font-size:14px;color:#4C5860">{% block footer %}{% endblock %}</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
