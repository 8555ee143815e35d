{% extends "layout.html" %}
{% from "share/macros.html" import book_row, message %}

{% set shelf_url = url_for(".show_share", code=snapshot.code) %}

{% macro listing_url(status, page=None) -%}
  {{ url_for(".show_share", code=snapshot.code, q=listing.query or None, status=status, page=page) }}
{%- endmacro %}

{% macro filter_chip(label, status, count) %}
  {% if count %}
    <a class="chip" href="{{ listing_url(status) }}" aria-current="{{ (status == listing.status) | lower }}">
      {{ label }} <span>{{ count | thousands }}</span>
    </a>
  {% endif %}
{% endmacro %}

{% block title %}A shared shelf{% endblock %}

{% block action %}
  <a class="button" href="foxleaf://s/{{ snapshot.code }}">Open in Foxleaf</a>
{% endblock %}

{% block content %}
  {% if snapshot.books %}
    <section class="hero">
      <div>
        <p class="overline">Shared shelf</p>
        <h1>Check before you buy</h1>
        <p class="hero-text">See what they wish for and what they already own.</p>
      </div>
      <img src="{{ url_for('static', filename='fox/reading.svg') }}" alt="" width="200" height="200">
      <form class="search" role="search" action="{{ shelf_url }}">
        <input type="search" name="q" value="{{ listing.query }}" maxlength="{{ max_query_length }}"
               placeholder="Title, author or ISBN" aria-label="Title, author or ISBN" autocomplete="off">
        <button class="button button-primary" aria-label="Search">
          <svg viewBox="0 0 24 24" width="20" height="20" aria-hidden="true">
            <circle cx="10.5" cy="10.5" r="7"/><path d="m16 16 5 5"/>
          </svg>
        </button>
      </form>
    </section>
  {% endif %}

  {% if listing.books %}
    <nav class="chips" aria-label="Filter">
      {{ filter_chip("Matches" if listing.query else "All", None, listing.match_counts.total()) }}
      {{ filter_chip("Wishlist", "wishlist", listing.match_counts["wishlist"]) }}
      {{ filter_chip("Owned", "owned", listing.match_counts["owned"]) }}
    </nav>
    <ul class="books">
      {% for book in listing.books %}{{ book_row(book) }}{% endfor %}
    </ul>
    {% if listing.page_count > 1 %}
      <nav class="actions" aria-label="Pages">
        {% if listing.page_number > 1 %}
          <a class="button" rel="prev" href="{{ listing_url(listing.status, listing.page_number - 1) }}">Previous</a>
        {% endif %}
        <span>Page {{ listing.page_number }} of {{ listing.page_count }}</span>
        {% if listing.page_number < listing.page_count %}
          <a class="button" rel="next" href="{{ listing_url(listing.status, listing.page_number + 1) }}">Next</a>
        {% endif %}
      </nav>
    {% endif %}
    {% if listing.query %}
      <p class="actions"><a class="button" href="{{ shelf_url }}">Show all books</a></p>
    {% endif %}
  {% elif snapshot.books %}
    {% call message("searching", "Not found", tag="h2") %}
      {% if listing.is_isbn_query %}
        <p>No book here has that ISBN. They may have another edition, so search for the title too.</p>
      {% else %}
        <p>Nothing on this shelf matches “<bdi>{{ listing.query }}</bdi>”. Check the spelling, or try fewer words.</p>
      {% endif %}
      <a class="button" href="{{ shelf_url }}">Show all books</a>
    {% endcall %}
  {% else %}
    {% call message("reading", "No books here yet") %}
      <p>This shelf is empty for now. Keep the link: books appear here as they are added.</p>
      <a class="button button-primary" href="{{ shelf_url }}">Check again</a>
    {% endcall %}
  {% endif %}
{% endblock %}

{% block footer %}
  <footer>
    <p>
      Updated {{ snapshot.updated_at.day }} {{ snapshot.updated_at.strftime("%B %Y") }}
      · Code <strong>{{ snapshot.code[:4] }}&nbsp;{{ snapshot.code[4:] }}</strong>
    </p>
    <p>Enter the code in Foxleaf to scan barcodes in the shop, even with no signal.</p>
  </footer>
{% endblock %}
