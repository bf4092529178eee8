{% extends "pages/layout.html" %}
{% import "pages/public_trip/parts.html" as parts %}

{% block title %}{{ story.title }}{% endblock %}

{% block head %}
<meta name="description" content="{{ story.summary }}" />
<meta property="og:type" content="article" />
<meta property="og:site_name" content="Daymark" />
<meta property="og:title" content="{{ story.title }}" />
<meta property="og:description" content="{{ story.summary }}" />
<meta property="og:url" content="{{ url }}" />
<meta property="og:image" content="{{ url }}/preview.jpg" />
<meta property="og:image:width" content="{{ daymark_reel::PREVIEW_WIDTH }}" />
<meta property="og:image:height" content="{{ daymark_reel::PREVIEW_HEIGHT }}" />
<meta name="twitter:card" content="summary_large_image" />
<link rel="stylesheet" href="/assets/publicTrip/styles.css" />
<script type="module" src="/assets/publicTrip/main.js"></script>
{% endblock %}

{% block body %}
<header class="hero{% if story.cover.is_none() %} contours{% endif %}">
  {% if let Some(cover) = story.cover %}<img class="hero-cover" src="{{ cover.path }}/display" alt="" />{% endif %}
  <div class="column hero-bar">
    {% include "pages/brand.html" %}
    <button class="share" id="share" type="button" data-url="{{ url }}" aria-live="polite" hidden>Share</button>
  </div>
  <div class="column">
    <h1 dir="auto">{{ story.title }}</h1>
    <p class="byline">
      <span>A journey by <bdi>{{ story.traveller_name }}</bdi></span>
      {% if !story.dates.is_empty() %}<span>{{ story.dates }}</span>{% endif %}
      {% if story.is_active %}<span class="chip accent">Under way</span>{% endif %}
    </p>
  </div>
</header>

<main class="column">
  {% if story.days.is_empty() %}
  <div class="notice">
    <h2>No days to show yet</h2>
    <p>Each day appears here once it has ended and the traveller has a signal. Come back later.</p>
  </div>
  {% else %}
  <section class="totals" aria-label="Totals">
    <dl class="stats">
      <div><dt>Day{{ story.days.len()|pluralize }}</dt><dd>{{ story.days.len() }}</dd></div>
      {% for stat in story.stats %}{% call parts::stat_entry(stat) %}{% endcall %}{% endfor %}
    </dl>
    {% if story.stats.is_empty() %}<p class="withheld">Totals appear as the journey goes on.</p>{% endif %}
    {% call parts::profile_chart(story.profile) %}{% endcall %}
  </section>

  <div class="story">
    {% if !story.route.is_empty() %}
    <section class="story-map" aria-label="Route">
      <div class="map" id="map" data-tiles="{{ tiles }}" data-passive-lines="{{ story.passive_lines }}">
        <svg class="sketch" viewBox="0 0 1000 1000" role="img" aria-label="The route">
          {% for path in story.route %}<path class="parity-{{ path.day_number % 2 }}" d="{{ path.data }}" />{% endfor %}
        </svg>
      </div>
    </section>
    {% endif %}
    <ol class="days">
      {% for day in story.days %}{% include "pages/public_trip/day.html" %}{% endfor %}
    </ol>
  </div>
  {% endif %}
</main>

<footer class="column story-footer">
  <p>Recorded with Daymark. Some places may be left out to keep the traveller safe.</p>
  {% if !story.days.is_empty() %}
  {% if units == Units::Km %}<a href="?units=mi">Show miles</a>{% else %}<a href="?units=km">Show kilometres</a>{% endif %}
  {% endif %}
</footer>
{% endblock %}
