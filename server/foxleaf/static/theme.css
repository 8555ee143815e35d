/* The app's fonts and colour tokens. */

@font-face {
  font-family: Poppins;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/poppins-latin-500-normal.woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/poppins-latin-ext-500-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-24F;
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/poppins-latin-700-normal.woff2');
}

@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/fraunces-latin-600-normal.woff2');
}

@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/fraunces-latin-ext-600-normal.woff2');
  unicode-range: U+100-130, U+132-151, U+154-24F;
}

:root {
  --background: #f4f6fb;
  --surface: #ffffff;
  --border: #e2e8f0;
  --text: #0f172a;
  --text-muted: #475569;
  --primary: #0f766e;
  --on-primary: #ffffff;
  --primary-container: #dcf1ed;
  --accent: #c2410c;
  --accent-container: #ffedd5;
  --hero: linear-gradient(135deg, #0f766e, #134e4a);
  --on-hero: #ffffff;
  --on-hero-accent: #ffedd5;
  --font-interface: Poppins, system-ui, sans-serif;
  --font-book: Fraunces, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #131d31;
    --border: #243047;
    --text: #eef2f7;
    --text-muted: #a8b5c9;
    --primary: #2dd4bf;
    --on-primary: #04211d;
    --primary-container: #10343a;
    --accent: #fdba74;
    --accent-container: #3a2415;
  }
}
