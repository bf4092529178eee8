{% extends "pages/legal/layout.html" %}

{% block title %}Terms of use{% endblock %}

{% block article %}
<h1>Terms of use</h1>
<p class="lead">
  Daymark doesn’t call emergency services and doesn’t replace a satellite beacon. Never make it your
  only way to get help.
</p>
<p>These terms are between you and {{ operator.operator_name }}. You accept them by using Daymark.</p>

<h2>Safety</h2>
<p>
  Alerts depend on your phone’s battery, signal and settings, on our service, and on someone reading
  the message. They can be late, fail to arrive or be raised by mistake. In an emergency, call the
  emergency services first.
</p>
<p>
  Maps, routes and closure reports can be wrong or out of date. An overview line shows a route’s
  shape and is not for navigation. You decide where it is safe to go, and whom to meet.
</p>

<h2>What you add</h2>
<p>
  Your tracks, notes and photos stay yours. You let us store them and show them as the
  <a href="/privacy">privacy policy</a> describes. Add only what you have the right to share, and name
  a Guardian only if they would expect it.
</p>

<h2>Other people</h2>
<p>
  We don’t tolerate harassment, offensive content, false alerts, false closure reports, or tracking
  someone without their consent. You can block and report people and closures in the app. We may
  remove content, and suspend or delete an account that breaks these terms.
</p>

<h2>Daymark Pro</h2>
<p>
  Pro is a subscription, bought through the App Store or Google Play at the price shown before you
  pay. It renews until you cancel it in the store, which also handles refunds. Nothing that you
  recorded is deleted when Pro ends.
</p>

<h2>Our responsibility</h2>
<p>
  We take reasonable care, but can’t promise that Daymark will always be available or free of faults.
  As far as the law allows, we are not liable for loss that comes from relying on it. Your rights as
  a consumer are not affected.
</p>

<h2>Leaving</h2>
<p>
  You can <a href="/delete-account">delete your account</a> at any time. For questions about these
  terms, write to {% include "pages/legal/contact_link.html" %}.
</p>
{% endblock %}
