{% extends "email/layout.html" %}
{% block title %}Your sign-in code{% endblock %}
{% block preview %}Enter it in the app within {{ validity_min }} minutes.{% endblock %}
{% block content %}
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">Your sign-in code</h1>
<p style="margin:0 0 20px">Enter this code in the Daymark app.</p>
<p class="panel" style="margin:0 0 20px;padding:16px 0 16px 8px;background:#EAE3D3;border-radius:8px;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
<p style="margin:0">It works once, for {{ validity_min }} minutes. Don’t share it with anyone.</p>
{% endblock %}
{% block footer %}If you didn’t ask for this code, you can ignore this e-mail.{% endblock %}
