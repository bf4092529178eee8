{% extends "pages/layout.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<div class="notice">
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</div>
{% endblock %}
