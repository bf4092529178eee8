{% macro stat_entry(stat) -%}
<div><dt>{{ stat.label }}</dt><dd>{% for (value, unit) in stat.figure %}{{ value }}<small>{{ unit }}</small>{% endfor %}</dd></div>
{%- endmacro %}

{% macro profile_chart(paths) -%}
{% if !paths.is_empty() -%}
<svg class="profile" viewBox="0 0 1000 1000" preserveAspectRatio="none" role="img" aria-label="Altitude profile">
  {%- for path in paths.iter() -%}
  <path class="parity-{{ path.day_number % 2 }}" d="{{ path.area }}" /><path class="profile-line" d="{{ path.line }}" />
  {%- endfor -%}
</svg>
{%- endif %}
{%- endmacro %}

{% macro photo_link(photo, day_number) -%}
<a class="photo" href="{{ photo.path }}/display" data-position="{{ photo.position }}"><img src="{{ photo.path }}/thumbnail" alt="Photo from day {{ day_number }}" loading="lazy" /></a>
{%- endmacro %}
