{% extends "email/layout.html" %}
{% block title %}{{ message.subject }}{% endblock %}
{% block preview %}{{ message.introduction }}{% endblock %}
{% block content %}
{% if message.report.is_some() %}
<p style="margin:0 0 12px"><span style="display:inline-block;padding:3px 12px;background:#BE2424;border-radius:999px;font-size:14px;font-weight:700;color:#FFFFFF">Alert open</span></p>
{% endif %}
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">{{ message.headline }}</h1>
<p style="margin:0 0 20px">{{ message.introduction }}</p>
{% if !message.conditions.is_empty() %}
<div class="panel" style="margin:0 0 20px;padding:16px;background:#EAE3D3;border-radius:8px">
<strong>We’ll tell you if</strong>
<ul style="margin:4px 0 0;padding-left:22px">
{% for condition in message.conditions %}<li style="margin-top:4px">{{ condition }}</li>{% endfor %}
</ul>
</div>
{% endif %}
{% if let Some(report) = message.report %}
<p class="muted" style="margin:-8px 0 20px;font-size:15px;color:#4C5860"><strong>{{ report.age|capitalize }}</strong>, {{ report.occasion }}.</p>
<div class="panel" style="margin:0 0 20px;padding:16px;background:#EAE3D3;border-radius:8px">
{% if let Some(position) = report.position %}
<div style="font-size:19px;font-weight:800">{{ position.coordinates }}</div>
<div class="muted" style="font-size:15px;color:#4C5860">Taken {{ position.age }}
{%- if let Some(time) = position.time %}, on {{ time }}{% endif %}
{%- if let Some(accuracy) = position.accuracy %}<br>Accuracy {{ accuracy }}{% endif %}
{%- if let Some(altitude) = position.altitude %}<br>Altitude {{ altitude }}{% endif %}</div>
{% else %}
<div style="font-size:19px;font-weight:800">No position is known</div>
{% endif %}
{% if let Some(battery) = report.battery %}<div class="muted" style="font-size:15px;color:#4C5860">{{ battery }}</div>{% endif %}
{% if let Some(position) = report.position %}<a class="text" href="{{ position.maps_url }}" style="display:inline-block;padding-top:8px;font-size:15px;font-weight:700;color:#1C2429">Open in maps</a>{% endif %}
</div>
{% endif %}
<a class="button" href="{{ page_url }}" style="display:block;padding:14px 20px;background:#24363F;border-radius:999px;font-weight:700;color:#FFFFFF;text-align:center;text-decoration:none">{{ message.link_label }}</a>
{% if let Some(report) = message.report %}
<h2 style="margin:24px 0 0;font-size:19px">What to do next</h2>
<ol style="margin:0;padding-left:24px">
{% for step in report.steps %}
<li style="margin-top:8px"><strong>{{ step.title }}</strong><br><span class="muted" style="color:#4C5860">{{ step.detail }}</span></li>
{% endfor %}
<li style="margin-top:8px"><strong>Press “I’ve seen this” on the map page</strong><br><span class="muted" style="color:#4C5860">That lets {{ message.traveller }} know, and stops the repeat messages.</span></li>
</ol>
{% endif %}
{% endblock %}
{% block footer %}
<p style="margin:0 0 8px">{{ self::DISCLAIMER }}</p>
<p style="margin:0">You’re getting this because {{ message.traveller }} named you as their Guardian. You can <a class="muted" href="{{ page_url }}" style="color:#4C5860">decline</a> at any time.</p>
{% endblock %}
