// The layout of plain text in messages, reports and toasts.

export const joinWords = (...words) => words.filter(Boolean).join(' ');

export const joinLines = (...lines) => lines.filter(Boolean).join('\n');

export const joinParagraphs = paragraphs => paragraphs.join('\n\n');

export const formatHeading = title => `■ ${title}`;
