{% extends "pages/legal/layout.html" %}

{% block title %}Delete your account{% endblock %}

{% block article %}
<h1>Delete your account</h1>
<p class="lead">Deleting your account is permanent. Export any tracks that you want to keep first.</p>

<h2>In the app</h2>
<ol>
  <li>Open <b>Trips</b>, then <b>Settings</b>.</li>
  <li>Choose <b>Delete account</b>, and confirm. You need a connection.</li>
</ol>

<h2>Without the app</h2>
<p>
  Write to {% include "pages/legal/contact_link.html" %} from your account’s e-mail address. We’ll reply to check that it’s you, then
  delete the account.
</p>

<h2>What is deleted</h2>
<p>
  Your profile, trips, tracks, routes, closure reports, Guardians, alerts, cheers and requests are
  deleted at once, and your photos and reels within minutes. Live links and public pages stop
  working. The app erases its copy on the phone that you use; remove Daymark from any other phone.
</p>

<h2>What we keep for a short time</h2>
<p>
  The Guardian of a trip under way gets one last message, and we ask Apple to end any Apple sign-in.
  We keep what that needs until it’s done, for seven days at most. Copies in our backups go when
  those backups expire.
</p>

<h2>Daymark Pro</h2>
<p>
  Deleting your account doesn’t cancel a subscription. Cancel it in the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>
{% endblock %}
