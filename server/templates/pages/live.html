{% extends "pages/layout.html" %}

{% block title %}Live map{% endblock %}

{% block head %}
<meta property="og:title" content="Follow my trip live" />
<meta property="og:description" content="A live map from Daymark. No app or account needed." />
<link rel="stylesheet" href="/assets/live/styles.css" />
<script type="module" src="/assets/live/main.js"></script>
{% endblock %}

{% block body %}
<main class="live" id="live" data-token="{{ token }}">
  <section class="panel contours" id="panel" aria-labelledby="headline">
    <button class="panel-handle" id="panel-handle" type="button" aria-expanded="false" aria-label="Show more"></button>
    <div class="panel-content" id="panel-content" tabindex="0">
      <div class="panel-brand">{% include "pages/brand.html" %}</div>
      <div class="summary" id="summary">
        <div class="identity">
          <span class="avatar" id="avatar" aria-hidden="true"></span>
          <div aria-live="polite">
            <h1 id="headline">Live map</h1>
            <p id="subtitle">Loading…</p>
          </div>
        </div>
        <noscript><p class="banner">Turn on JavaScript to see the live map.</p></noscript>
        <div id="connection" role="status"></div>
        <div class="summary-details" id="summary-details">
          <div class="skeleton"></div>
        </div>
      </div>
      <div class="details" id="photos"></div>
      <div class="details" id="profile"></div>
      <div class="details" id="trip-totals"></div>
      <footer class="panel-footer">
        <p>Updates by itself. Gaps are normal without a signal.</p>
        <fieldset class="segmented" id="units" aria-label="Units">
          <label><input type="radio" name="units" value="km" />km</label>
          <label><input type="radio" name="units" value="mi" />mi</label>
        </fieldset>
      </footer>
    </div>
  </section>
  <div class="live-map">
    <div class="map" id="map" data-tiles="{{ tiles }}"></div>
    <div class="map-brand">{% include "pages/brand.html" %}</div>
  </div>
</main>
{% endblock %}
