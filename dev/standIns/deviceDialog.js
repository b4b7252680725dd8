// Shows what the app would hand to the phone's share dialog, mail app or dialer.

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

const showDialog = (title, ...elements) => {
  const dialog = document.getElementById('device-dialog');
  dialog.querySelector('h2').textContent = title;
  dialog.querySelector('div').replaceChildren(...elements);
  dialog.showModal();
};

export const showText = (title, text) =>
  showDialog(title, createElement('pre', { textContent: text }));

export const showDocument = (fileName, html) => {
  const frame = createElement('iframe', { srcdoc: html, title: fileName });
  const printButton = createElement('button', {
    textContent: 'Print',
    onclick: () => frame.contentWindow.print(),
  });
  showDialog(fileName, frame, printButton);
};

export const showDownload = (fileName, blob) =>
  showDialog(
    fileName,
    createElement('a', {
      textContent: 'Download',
      download: fileName,
      href: URL.createObjectURL(blob),
    }),
  );
