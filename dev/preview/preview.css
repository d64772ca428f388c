.preview,
.preview-phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}

/* A phone draws neither scrollbars that take space nor a focus ring on inputs. */
.preview-phone * {
  scrollbar-width: none;
}
.preview-phone :is(input, textarea) {
  outline: none;
}

/* React Native paints siblings in order; a browser paints a static element under a positioned one. */
.preview-phone :is(svg, input, textarea) {
  position: relative;
}

@media (min-width: 780px) {
  .preview {
    display: grid;
    grid-template: minmax(0, 844px) / 1fr 390px minmax(300px, 1fr);
    align-content: center;
    gap: 24px;
    padding: 16px;
    background: #d6dfe1;
  }
  .preview-phone {
    grid-column: 2;
    border-radius: 32px;
    box-shadow: 0 12px 40px rgb(15 69 82 / 20%);
  }
  .preview-controls {
    max-width: 340px;
    overflow-y: auto;
    color: #13262c;
    font:
      14px/1.4 IBMPlexSansArabic-Regular,
      system-ui,
      sans-serif;
  }
}

.preview-controls h1 {
  margin: 0;
  font-size: 18px;
}
.preview-controls section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 16px;
  background: #fff;
}
.preview-controls :is(h2, p, label) {
  display: flex;
  width: 100%;
  align-items: center;
  justify-content: space-between;
  margin: 0;
  font-size: inherit;
}
.preview-controls :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #c2d2d5;
  border-radius: 8px;
  background: none;
  color: #0f4552;
  font: inherit;
  cursor: pointer;
}
.preview-list-item {
  display: grid;
  width: 100%;
  text-align: start;
}
