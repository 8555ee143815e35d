.books {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 12px;
  padding: 0;
  list-style: none;
}

.book {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 16px;
  border: 1.5px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

.book-text {
  min-width: 0;
}

.book-title,
.book-authors {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: hidden;
  overflow-wrap: anywhere;
}

.book-title {
  -webkit-line-clamp: 4;
  font: 600 1.0625rem/1.3 var(--font-book);
}

.book-authors {
  -webkit-line-clamp: 2;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.badge {
  display: inline-block;
  margin-top: 6px;
  padding: 3px 10px;
  border-radius: 10px;
  font-size: 0.75rem;
  font-weight: 700;
}

.badge-wishlist {
  background: var(--accent-container);
  color: var(--accent);
}

.badge-owned {
  background: var(--primary-container);
  color: var(--primary);
}

.cover {
  --motif: color-mix(in srgb, currentColor 24%, transparent);
  flex: none;
  width: 54px;
  height: 81px;
  padding: 17px 0 0 4px;
  border-radius: 3px 7px 7px 3px;
  background-position: bottom;
  background-repeat: repeat-x;
  box-shadow:
    inset 4px 0 rgb(0 0 0 / 24%),
    0 3px 8px rgb(0 0 0 / 18%);
  font: 600 19px/1.3 var(--font-book);
  text-align: center;
  white-space: nowrap;
  overflow: hidden;
}

.cover-motif-0 {
  background-image:
    radial-gradient(circle at 54% 100%, var(--motif) 12px, transparent 13px),
    radial-gradient(circle at 54% 100%, var(--motif) 21px, transparent 22px);
}

.cover-motif-1 {
  background-image:
    linear-gradient(35deg, var(--motif) 24px, transparent 25px),
    linear-gradient(-30deg, var(--motif) 19px, transparent 20px);
}

.cover-motif-2 {
  background-image: radial-gradient(circle, var(--motif) 2px, transparent 3px);
  background-size: 9px 32px;
}

.cover-motif-3 {
  padding: 27px 0 0;
  outline: 1px solid var(--motif);
  outline-offset: -7px;
}

.cover-color-0 {
  background-color: #0f4c5c;
  color: #f6d9a0;
}

.cover-color-1 {
  background-color: #9a3412;
  color: #ffe8cf;
}

.cover-color-2 {
  background-color: #312e81;
  color: #e3dcff;
}

.cover-color-3 {
  background-color: #f0dfbb;
  color: #5b3a1a;
}

.cover-color-4 {
  background-color: #14532d;
  color: #d9f2c7;
}

.cover-color-5 {
  background-color: #831843;
  color: #ffdbe8;
}

.cover-color-6 {
  background-color: #1e293b;
  color: #f8c76b;
}

.cover-color-7 {
  background-color: #cfe3ec;
  color: #173f55;
}

.cover-color-8 {
  background-color: #e9b44c;
  color: #3d2318;
}
