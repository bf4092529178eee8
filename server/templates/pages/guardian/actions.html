{% match view %}
{% when View::Alert { report, is_seen } %}
<h2>What to do next</h2>
<ol class="steps">
  {% for step in report.steps %}
  <li><strong>{{ step.title }}</strong>{{ step.detail }}</li>
  {% endfor %}
  <li><strong>Keep this page open</strong>It updates if {{ name }} moves or is OK.</li>
</ol>
{% if is_seen %}
<p class="confirmation">You’ve seen this. We’ll tell {{ name }} as soon as their phone has a signal.</p>
{% else %}
<form method="post">
  <input type="hidden" name="rendered_at_ms" value="{{ rendered_at_ms }}" />
  <button class="button check" name="action" value="acknowledge">I’ve seen this</button>
  <p>Lets {{ name }} know, and stops the repeat messages.</p>
</form>
{% endif %}
{% when View::Invitation | View::NoAlert %}
<section class="conditions">
  <h2>We’ll tell you if</h2>
  <ul>
    {% for condition in conditions %}<li>{{ condition }}</li>{% endfor %}
  </ul>
  <p>You’ll see {{ name }}’s position here only during an alert.</p>
</section>
{% if let View::Invitation = view %}
<form method="post">
  <button class="button check" name="action" value="accept">Yes, I’ll be the Guardian</button>
  <button class="button outlined" name="action" value="decline">Decline</button>
  <p>Alerts come to you unless you decline.</p>
</form>
{% endif %}
{% when View::Declined %}
<form method="post">
  <button class="button outlined" name="action" value="accept">I’ve changed my mind</button>
</form>
{% else %}
{% endmatch %}
