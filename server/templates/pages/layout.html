<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Daymark</title>
    <link rel="icon" type="image/svg+xml" href="/assets/mark.svg" />
    <link rel="stylesheet" href="/assets/base/styles.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <div class="page contours">
      <header>{% include "pages/brand.html" %}</header>
      <main>{% block content %}{% endblock %}</main>
    </div>
    {% endblock %}
  </body>
</html>
