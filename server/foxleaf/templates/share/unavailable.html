{% extends "layout.html" %}
{% from "share/macros.html" import message %}

{% block title %}We can’t load this shelf right now{% endblock %}

{% block content %}
  {% call message("sleeping", self.title()) %}
    <p>The problem is on our side. Keep the link and try again in a moment.</p>
    <a class="button button-primary" href="">Try again</a>
  {% endcall %}
{% endblock %}
