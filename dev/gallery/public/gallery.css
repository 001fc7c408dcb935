/* The phone draws its own splash. This repeats the settings in app.config.js. */
#splash {
  background: #0b3560 url('/splash-icon.png') center / 160px no-repeat;
}

.gallery {
  display: flex;
  flex: 1;
  font:
    15px/1.4 Roboto,
    sans-serif;
  color: #111827;
  background: #dde3ea;
}
.gallery nav {
  width: 300px;
  padding: 0 24px 24px;
  overflow-y: auto;
  background: #fff;
}
.gallery h2 {
  margin: 20px 0 4px;
  font-size: 14px;
  color: #4b5563;
}
.gallery a {
  display: block;
  padding: 4px 8px;
  border-radius: 6px;
  color: #0b4a8a;
  text-decoration: none;
}
.gallery a:hover,
.gallery a[aria-current='true'] {
  background: #e4eef9;
}
.gallery main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  padding: 24px;
  overflow: auto;
}
.gallery iframe {
  flex: none;
  border: 0;
  border-radius: 28px;
}
