{% extends "pages/layout.html" %}

{% block head %}<link rel="stylesheet" href="/assets/legal/styles.css" />{% endblock %}

{% block content %}
<article class="legal">{% block article %}{% endblock %}</article>
<footer class="legal-footer">
  <nav aria-label="About Daymark">
    <a href="/privacy">Privacy</a>
    <a href="/terms">Terms</a>
    <a href="/contact">Contact</a>
    <a href="/delete-account">Delete your account</a>
    <a href="/credits">Credits</a>
  </nav>
  <p>Daymark is run by {{ operator.operator_name }}.</p>
</footer>
{% endblock %}
