<li class="day" id="day-{{ day.number }}" data-number="{{ day.number }}" data-lines="{{ day.lines }}" data-end="{{ day.end }}">
  <a class="day-number" href="#day-{{ day.number }}" aria-label="Day {{ day.number }}">{{ day.number }}</a>
  <div class="day-heading">
    <div>
      <time datetime="{{ day.iso_date }}">{{ day.date }}</time>
      <h2 dir="auto">{{ day.title }}</h2>
    </div>
    {% call parts::profile_chart(day.profile) %}{% endcall %}
  </div>
  {% if day.stats.is_empty() -%}
  <p class="withheld">This day’s figures appear once the journey moves on.</p>
  {%- else -%}
  <dl class="day-stats">{% for stat in day.stats %}{% call parts::stat_entry(stat) %}{% endcall %}{% endfor %}</dl>
  {%- endif %}
  {% if let Some(note) = day.note %}<p class="note" dir="auto">{{ note }}</p>{% endif %}
  {% if !day.featured_photos.is_empty() -%}
  <div class="featured-photos">
    {%- for photo in day.featured_photos %}{% call parts::photo_link(photo, day.number) %}{% endcall %}{% endfor -%}
  </div>
  {%- endif %}
  {% if !day.other_photos.is_empty() -%}
  <details>
    <summary>{{ day.other_photos.len() }} more photo{{ day.other_photos.len()|pluralize }}</summary>
    <div class="other-photos">
      {%- for photo in day.other_photos %}{% call parts::photo_link(photo, day.number) %}{% endcall %}{% endfor -%}
    </div>
  </details>
  {%- endif %}
</li>
