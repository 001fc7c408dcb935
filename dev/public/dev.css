@import url('/fonts.css');

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  background: #dce3ec;
  color: #111827;
  font:
    14px/1.4 Roboto,
    sans-serif;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 8px solid #111827;
  border-radius: 44px;
  background: #0b3560;
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  width: 380px;
  max-height: 100vh;
  overflow-y: auto;
}
h1 {
  margin: 16px 0 12px;
  color: #0b3560;
  font-size: 20px;
}
h2 {
  margin: 0 0 4px;
  font-size: 16px;
}
section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
}
p,
dl,
dd {
  margin: 0;
  color: #4b5563;
}
dl div {
  margin-top: 6px;
}
a {
  color: #0b4a8a;
}
code {
  color: #111827;
  font-size: 13px;
  user-select: all;
}
button,
select {
  font: inherit;
  color: inherit;
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 38px;
}
.row select {
  width: 190px;
  padding: 6px;
  border: 1px solid #a9b4c2;
  border-radius: 8px;
  background: #fff;
}
.row input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: #0b4a8a;
}

[role='status'] {
  min-height: 2lh;
}
.barcodes {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 8px;
}
.barcode {
  display: grid;
  padding: 8px 10px;
  border: 0;
  border-radius: 8px;
  background: #e4eef9;
  color: #0b4a8a;
  font-weight: 500;
  text-align: left;
  cursor: pointer;
}
.barcode:hover {
  background: #d2e3f6;
}
.barcode code {
  font-weight: 400;
  user-select: none;
}

@media (max-width: 599px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}
@media (min-width: 600px) and (max-width: 879px) {
  body {
    gap: 12px;
  }
  .phone {
    flex: none;
  }
}
