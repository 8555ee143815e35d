{% extends "layout.html" %}
{% from "share/macros.html" import message %}

{% block title %}This shelf is no longer shared{% endblock %}

{% block content %}
  {% call message("sleeping", self.title()) %}
    <p>Check that you have the whole link, or ask the person who sent it for a new one.</p>
  {% endcall %}
{% endblock %}
