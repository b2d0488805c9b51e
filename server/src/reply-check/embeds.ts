/** Markdown that can fetch or open nothing: a link keeps its words, and the rest goes. */
export function withoutEmbeds(markdown: string): string {
  const text = markdown
    .replace(/<(script|style)\b[\s\S]*?<\/\1>|<!--[\s\S]*?-->/gi, '')
    .replace(/<br\s*\/?>|<\/(p|li|div|h\d)>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/!\[[^[\]]*\](\([^()]*\)|\[[^[\]]*\])/g, '')
    .replace(/\[([^[\]]*)\](\([^()]*\)|\[[^[\]]*\])/g, '$1')
    .replace(/^ *\[[^[\]]+\]: *\S*[/:].*$/gm, '')
    .replace(/\b(https?:\/\/|www\.)\S+/gi, '')
    .replaceAll('](', '] (')
    .trim();
  // Taking one embed out can join the halves of another.
  return text === markdown ? text : withoutEmbeds(text);
}
