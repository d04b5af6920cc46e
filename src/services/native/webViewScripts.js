// Scripts that run inside the web page. react-native-webview requires a final `true`.

/** iOS has no setting that disables geolocation, and neither platform has one for file inputs. */
export const RESTRICT_PAGE_SCRIPT = `
  delete Navigator.prototype.geolocation;
  window.addEventListener('click', event => {
    if (event.target.type === 'file') {
      event.preventDefault();
    }
  }, true);
  for (const methodName of ['click', 'showPicker', 'dispatchEvent']) {
    const method = HTMLInputElement.prototype[methodName];
    HTMLInputElement.prototype[methodName] = function (...parameters) {
      return this.type === 'file' ? undefined : method.apply(this, parameters);
    };
  }
  true;
`;

/**
 * Fits and centres a document that is only an image. It replaces the body, because Chromium gives
 * the original one a shadow tree that is as wide as the image file.
 */
export const FIT_IMAGE_SCRIPT = `
  if (document.contentType.startsWith('image/')) {
    const image = document.images[0];
    document.body = document.createElement('body');
    document.body.innerHTML =
      '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">' +
      '<style>body { margin: 0; background: black }' +
      'img { display: block; width: 100vw !important; height: 100vh !important;' +
      'object-fit: contain; background: none !important }</style>';
    document.body.append(image);
  }
  true;
`;
