// A file dropped on the page stands in for a file opened with the app.

const filesByUrl = new Map();

export const subscribeToDroppedFiles = onOpen => {
  const allowDrop = event => event.preventDefault();
  const handleDrop = event => {
    const [file] = event.dataTransfer.files;
    if (file) {
      event.preventDefault();
      const url = `file:///${file.name}`;
      filesByUrl.set(url, file);
      onOpen(url);
    }
  };

  window.addEventListener('dragover', allowDrop);
  window.addEventListener('drop', handleDrop);
  return () => {
    window.removeEventListener('dragover', allowDrop);
    window.removeEventListener('drop', handleDrop);
  };
};

export const readDroppedFile = async (url, maxByteCount) => {
  const file = filesByUrl.get(url);
  return { byteCount: file.size, text: file.size <= maxByteCount ? await file.text() : null };
};
