{% extends "email/layout.html" %}
{% block title %}{{ headline }}{% endblock %}
{% block preview %}{{ message }}{% endblock %}
{% block content %}
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">{{ headline }}</h1>
<p style="margin:0">{{ message }}</p>
{% endblock %}
{% block footer %}You’re getting this because they named you as their Guardian. It is our last message about them.{% endblock %}
