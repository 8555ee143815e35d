{% macro message(fox, heading, tag="h1") %}
  <section class="message">
    <img src="{{ url_for('static', filename='fox/' ~ fox ~ '.svg') }}" alt="" width="200" height="200">
    <{{ tag }} class="message-heading">{{ heading }}</{{ tag }}>
    {{ caller() }}
  </section>
{% endmacro %}

{% macro book_row(book) %}
  <li class="book">
    <span class="cover {{ book.title | cover_classes }}" aria-hidden="true">{{ book.title | initials }}</span>
    <div class="book-text">
      <h2 class="book-title"><bdi>{{ book.title }}</bdi></h2>
      {% if book.authors %}
        <p class="book-authors"><bdi>{{ book.authors | join(", ") }}</bdi></p>
      {% endif %}
      <span class="badge badge-{{ book.status }}">
        {{- "On wishlist" if book.status == "wishlist" else "Already owned" -}}
      </span>
    </div>
  </li>
{% endmacro %}
