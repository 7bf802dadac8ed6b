/** The keys of the English `Source`, with any text as their values. */
export type Messages<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Messages<Source[Key]>;
};

/** Like `Messages`, with every key optional. */
export type PartialMessages<Source> = {
  [Key in keyof Source]?: Source[Key] extends string ? string : PartialMessages<Source[Key]>;
};
