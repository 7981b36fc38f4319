/** The keys of the English texts `Source`, with any string as each value. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
