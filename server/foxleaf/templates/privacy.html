{% extends "layout.html" %}

{% block title %}Privacy policy{% endblock %}

{% block stylesheets %}
  <link rel="stylesheet" href="{{ url_for('static', filename='policy.css') }}">
{% endblock %}

{% block content %}
  <article class="policy">
    <header class="hero">
      <div>
        <h1>{{ self.title() }}</h1>
        <p>Your library lives on your phone. Foxleaf has no ads or tracking, and we sell no data.</p>
      </div>
      <img src="{{ url_for('static', filename='fox/reading.svg') }}" alt="" width="200" height="200">
    </header>

    <section>
      <h2>What reaches our server</h2>
      <dl>
        <dt>Book searches</dt>
        <dd>
          The words, ISBN, author, genre or series being looked up, without your account. We don’t
          store them.
        </dd>
        <dt>Your email address</dt>
        <dd>
          Only if you sign in, which only sharing needs. Our mail provider uses it to send your
          sign-in code. We keep it until you delete your account.
        </dd>
        <dt>Shelves you share</dt>
        <dd>
          Titles, authors, ISBNs and whether you own or wish for each book, until you stop sharing.
          Anyone with the link or code can see them. Notes, quotes, ratings and progress are never
          included.
        </dd>
        <dt>Image links you create</dt>
        <dd>A card or recap, until you delete it. Anyone with the link can see it.</dd>
        <dt>Your network address</dt>
        <dd>
          We count requests from it to prevent abuse. When a cover comes from the catalogue, the site
          that hosts the image sees it too.
        </dd>
      </dl>
    </section>

    <section>
      <h2>What stays with you</h2>
      <p>
        Your books, reading log, notes, quotes and photos are kept on your phone, and in its iCloud or
        Google backup if that is on. Photos are read on the phone. Apple or Google handles the
        purchase of Foxleaf Pro, and we never see your payment details.
      </p>
    </section>

    <section id="delete-account">
      <h2>Delete your account</h2>
      <p>
        In Foxleaf, open Profile, then Account, and choose Delete account. That removes your email
        address, shared shelves and image links from our server at once. Your library stays on your
        phone.
      </p>
      <p>No longer have the app? Write to us from the address you signed in with.</p>
      <a class="button" href="mailto:{{ operator_email }}?subject=Delete%20my%20Foxleaf%20account">
        Ask us to delete it
      </a>
    </section>

    <section>
      <h2>Contact</h2>
      <p>
        {% if operator_name %}This service is run by {{ operator_name }}.{% endif %}
        Write with any question about your data.
      </p>
      <a class="button" href="mailto:{{ operator_email }}">{{ operator_email }}</a>
    </section>
  </article>
{% endblock %}
