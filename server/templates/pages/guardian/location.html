<div class="location-details">
  {% if let Some(position) = report.position %}
  <p class="coordinates" id="coordinates" data-lat="{{ position.lat }}" data-lon="{{ position.lon }}">{{ position.coordinates }}</p>
  {% else %}
  <p class="coordinates">No position is known</p>
  {% endif %}
  <ul class="facts">
    {% if let Some(position) = report.position %}
    <li class="fix">Taken {{ position.age }}{% if let Some(accuracy) = position.accuracy %}, {{ accuracy }}{% endif %}</li>
    {% if let Some(altitude) = position.altitude %}<li class="altitude" aria-label="Altitude {{ altitude }}">{{ altitude }}</li>{% endif %}
    {% endif %}
    {% if let Some(battery) = report.battery %}<li class="battery">{{ battery }}</li>{% endif %}
  </ul>
  {% if let Some(position) = report.position %}
  <a class="button maps-link" href="{{ position.maps_url }}" target="_blank" rel="noreferrer">Open in maps</a>
  {% endif %}
</div>
