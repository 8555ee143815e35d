<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <meta name="description" content="Check a reader's shelf and wishlist before you buy a book.">
    <title>{% block title %}{% endblock %} · Foxleaf</title>
    <link rel="icon" href="{{ url_for('static', filename='fox/head.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='books.css') }}">
    {% block stylesheets %}{% endblock %}
  </head>
  <body>
    <header class="top-bar">
      <span class="brand">
        <img src="{{ url_for('static', filename='fox/head.svg') }}" alt="" width="38" height="38">
        Foxleaf
      </span>
      {% block action %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    {% block footer %}{% endblock %}
  </body>
</html>
