{% extends "pages/legal/layout.html" %}

{% block title %}Privacy policy{% endblock %}

{% block article %}
<h1>Privacy policy</h1>
<p class="lead">
  Daymark knows where you walk, ride and sleep. We use that to run the app for you, and for nothing
  else. There are no adverts, and we don’t sell your data.
</p>
<p>{{ operator.operator_name }} is responsible for your data. Write to {% include "pages/legal/contact_link.html" %} with any question about it.</p>

<h2>What we keep</h2>
<ul>
  <li><b>Your account:</b> your e-mail address, name and settings, and the identifier that Apple gives us if you sign in with Apple.</li>
  <li><b>Your trips:</b> positions, times, altitudes, notes and battery level while a day is recording. In trip mode, we also keep rough positions between days.</li>
  <li><b>What you add:</b> photos with their time and place, routes, closure reports and reels. We remove the camera’s other details from photos.</li>
  <li><b>Safety:</b> your Guardian’s name and contact, your return time and your alerts.</li>
  <li><b>Pals:</b> cheers, requests to meet, blocks and reports.</li>
  <li><b>Daymark Pro:</b> the store’s purchase number, your plan and its end date. We never see your card.</li>
  <li><b>Your network address,</b> briefly, when you sign in, to limit abuse.</li>
</ul>

<h2>Who can see where you are</h2>
<ul>
  <li><b>People with your live link</b> see your exact position, track and photos. The link ends when you stop sharing, or 24 hours after the trip finishes.</li>
  <li><b>People with your public page’s link</b> see finished days and their photos. Unless you switch privacy zones off, the page and your reels hide the trip’s start and end, anywhere you stayed more than one night between recorded days, and your latest stop while you travel. You can switch the page off.</li>
  <li><b>Your Guardian</b> sees your name, trip and return time, and your position only during an alert.</li>
  <li><b>Pals</b> see you only if you choose to be visible, and only while a day is open. They get a rough distance. If you both agree to meet, they see your position for up to 24 hours.</li>
  <li><b>Pals within about 10 km</b> see your position during an alert if you chose that, or if you send an SOS with no Guardian.</li>
  <li><b>Other travellers</b> see the place, note and photo of a closure that you report, but not your name.</li>
</ul>

<h2>Companies that help us</h2>
<ul>
  <li>Our hosting and e-mail providers store your data and deliver our messages.</li>
  <li>The map provider named on the map gets your network address and the areas that you view.</li>
  <li>Bugsnag may get a report when the app fails, with your phone’s model, its system version and a random installation number. Reports hold no positions or contacts.</li>
  <li>Apple and Google handle payments, and Apple handles its own sign-in.</li>
</ul>

<h2>How long we keep it</h2>
<p>
  Your trips stay until you delete them or <a href="/delete-account">your account</a>. Closure
  reports go after 14 days, and reels after 7. Our web pages use one cookie, which remembers your
  choice of kilometres or miles.
</p>

<h2>Your choices</h2>
<p>
  You can export your tracks as GPX files, change your name, and delete trips, days and photos in the app. You
  can withdraw location access in your phone’s settings. To get a copy of your data, correct it or
  object to its use, write to us. You can also complain to your data protection authority.
</p>

<h2>If you are a Guardian</h2>
<p>
  A traveller gave us your name and contact so that we can tell you about their trip. Decline on the
  page that our messages link to, and you’ll get no more about that trip.
</p>
{% endblock %}
