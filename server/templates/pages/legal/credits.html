{% extends "pages/legal/layout.html" %}

{% block title %}Credits{% endblock %}

{% block article %}
<h1>Credits</h1>
<p class="lead">Daymark is built on the work of people who map the world and share it.</p>

<h2>Maps</h2>
<ul>
  <li>Map data © <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>, under the Open Database Licence.</li>
  <li>Each map names the provider of its images. Where that is © <a href="https://www.mapbox.com/about/maps/">Mapbox</a>, you can <a href="https://apps.mapbox.com/feedback/">improve the map</a>.</li>
  <li>Maps are drawn with <a href="https://maplibre.org">MapLibre</a>.</li>
</ul>

<h2>Places, routes and heights</h2>
<ul>
  <li>Place names and town positions are from <a href="https://www.geonames.org">GeoNames</a>, under <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>.</li>
  <li>Each route’s page in the app credits the source of its line.</li>
  <li>Heights above sea level use the EGM96 model, by NASA and the US National Geospatial-Intelligence Agency.</li>
</ul>

<h2>Type and icons</h2>
<ul>
  <li><a href="https://www.brailleinstitute.org/freefont/">Atkinson Hyperlegible Next</a>, by the Braille Institute, under the SIL Open Font Licence 1.1.</li>
  <li><a href="https://pictogrammers.com/library/mdi/">Material Design Icons</a>, by Pictogrammers, under the Apache Licence 2.0.</li>
</ul>
{% endblock %}
