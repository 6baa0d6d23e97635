/** Keeps the year of a `name` such as "Spring 2027" on the line of the preceding word. */
export const formatTermName = (name) => name.replace(/ (?=\d+$)/, '\u00a0');
