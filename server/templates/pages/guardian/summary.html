{% match view %}
{% when View::Alert { report, .. } %}
<h1>{{ report.headline }}</h1>
<p><strong>{{ report.age|capitalize }}</strong>, {{ report.occasion }}.</p>
<p>{{ report.explanation }}</p>
{% when View::Invitation %}
<span class="emblem shield"></span>
<h1>Will you be {{ name }}’s Guardian?</h1>
<p>
  Hello {{ wording.guardian }}. {{ name }} is using Daymark for
  {% if let Some(trip) = wording.trip %}<strong>{{ trip }}</strong>{% else %}a trip{% endif %}, and
  would like you to be told if something seems wrong.
</p>
{% when View::NoAlert %}
<span class="emblem shield"></span>
<h1>You’re {{ name }}’s Guardian</h1>
<p>
  There’s no alert{% if let Some(trip) = wording.trip %} on {{ trip }}{% endif %}. We last heard from
  {{ name }}’s phone <strong>{{ last_contact_age }}</strong>.
</p>
{% when View::Resolved(outcome) %}
<span class="emblem check"></span>
<h1>{{ outcome.headline }}</h1>
<p>{{ outcome.explanation }}</p>
<p>If you called emergency services, let them know.</p>
{% when View::TripOver %}
<span class="emblem check"></span>
<h1>{{ name }}’s trip is over</h1>
<p>Thank you for being their Guardian. There’s nothing more to do.</p>
{% when View::Removed %}
<span class="emblem shield muted"></span>
<h1>You’re no longer {{ name }}’s Guardian</h1>
<p>{{ name }} has changed this, so alerts for this trip no longer appear here.</p>
{% when View::Declined %}
<span class="emblem shield muted"></span>
<h1>You’ve declined</h1>
<p>You’ll get no more messages about {{ name }}. We’ll ask them to choose someone else.</p>
{% endmatch %}
