{% extends "pages/legal/layout.html" %}

{% block title %}Contact us{% endblock %}

{% block article %}
<h1>Contact us</h1>
<p class="lead">
  If someone is in danger, call the emergency services where they are. We can’t send help, and our
  inbox isn’t watched day and night.
</p>
<p>For help with the app, or a question about your data, write to {% include "pages/legal/contact_link.html" %}.</p>

<h2>If something isn’t working</h2>
<p>Tell us what happened, which phone you have, and the version at the bottom of Settings.</p>

<h2>To report a person or a page</h2>
<p>
  Use Report in the app for a pal or a closure. For a public page or a live map, send us its link.
</p>
{% endblock %}
