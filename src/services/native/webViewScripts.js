// Scripts that run inside the web page. react-native-webview requires a final `true`.

/** iOS has no setting that disables geolocation, and neither platform has one for file inputs. */
export const RESTRICT_PAGE_SCRIPT = `
  delete Navigator.prototype.geolocation;
  window.addEventListener('click', event => {
    if (event.target.type === 'file') {
      event.preventDefault();
    }
  }, true);
  true;
`;

/** Fits and centres a document that is only an image. Pinch zoom stays available. */
export const FIT_IMAGE_SCRIPT = `
  if (document.contentType.startsWith('image/')) {
    const viewport = document.createElement('meta');
    viewport.name = 'viewport';
    viewport.content = 'width=device-width, initial-scale=1, minimum-scale=1';
    const style = document.createElement('style');
    style.textContent =
      'body { margin: 0; background: black !important }' +
      'img { width: 100vw !important; height: 100vh !important; object-fit: contain;' +
      ' display: block; background: none !important }';
    document.body.append(viewport, style);
  }
  true;
`;
