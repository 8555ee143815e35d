{% extends "layout.html" %}
{% from "share/macros.html" import message %}

{% block title %}Please wait a few minutes{% endblock %}

{% block content %}
  {% call message("searching", self.title()) %}
    <p>Too many links that don’t work were opened from your network.</p>
    <a class="button button-primary" href="">Try again</a>
  {% endcall %}
{% endblock %}
