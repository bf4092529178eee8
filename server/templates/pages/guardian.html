{% extends "pages/layout.html" %}

{% block title %}
{%- if let View::Alert { report, .. } = view %}{{ report.headline }}{% else %}Guardian{% endif -%}
{% endblock %}

{% block head %}
<link rel="stylesheet" href="/assets/guardian/styles.css" />
<script type="module" src="/assets/guardian/main.js"></script>
<noscript><meta http-equiv="refresh" content="60" /></noscript>
{% endblock %}

{#- The script replaces the content of each data-region element when the page changes. -#}
{% block body %}
{% let name = wording.traveller.as_str() %}
<div class="page contours guardian">
  <header>
    {% include "pages/brand.html" %}
    <div id="status" role="status" data-region>
      {% match view %}
      {% when View::Alert { .. } %}<span class="chip danger">Alert open</span>
      {% when View::Resolved(_) %}<span class="chip accent">Alert over</span>
      {% when View::NoAlert %}<span class="chip accent">No alerts</span>
      {% when View::Invitation %}<span class="chip">Invitation</span>
      {% else %}
      {% endmatch %}
    </div>
  </header>
  <main>
    <div id="connection" role="status"></div>
    <div id="summary" data-region>{% include "pages/guardian/summary.html" %}</div>
    <div class="location">
      <div class="location-map" id="map-frame" hidden>
        <div class="map" id="map" data-tiles="{{ tiles }}"></div>
      </div>
      <div id="location" data-region>
        {%- if let View::Alert { report, .. } = view %}{% include "pages/guardian/location.html" %}{% endif -%}
      </div>
    </div>
    <div id="actions" data-region>{% include "pages/guardian/actions.html" %}</div>
    <footer>
      <p>{{ self::DISCLAIMER }}</p>
      <div id="decline" data-region>
        {% match view %}
        {% when View::Declined | View::Invitation %}
        {% else %}
        <details>
          <summary>Stop messages about {{ name }}</summary>
          <form method="post">
            <p>You’ll get no more alerts, even an SOS. We’ll let {{ name }} know.</p>
            <button class="button outlined" name="action" value="decline">Stop being a Guardian</button>
          </form>
        </details>
        {% endmatch %}
      </div>
    </footer>
  </main>
</div>
{% endblock %}
