// The fonts download while the other modules evaluate; a browser would wait for the first layout.
void Promise.allSettled(Array.from(document.fonts, font => font.load()));
