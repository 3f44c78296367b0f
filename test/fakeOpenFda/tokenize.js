// Lucene's standard tokenizer keeps . : ' between letters, and . , ; ' between digits.
const TOKEN_PATTERN =
  /[\p{L}\d_]+(?:(?:(?<=\p{L})[.:'’](?=\p{L})|(?<=\d)[.,;'](?=\d))[\p{L}\d_]+)*/gu;

export const tokenize = (text) => text.toLowerCase().match(TOKEN_PATTERN) ?? [];
