{% extends "pages/layout.html" %}

{% block title %}Finish signing in{% endblock %}

{% block content %}
<div class="notice">
  <h1>Nearly there</h1>
  <p>If Daymark doesn’t open, close this page and sign in another way.</p>
  <a class="button" href="{{ app_link }}">Open Daymark</a>
</div>
{% endblock %}
