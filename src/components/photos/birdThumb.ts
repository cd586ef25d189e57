type Pictured = { thumbPath: string | null; bird?: { cropPath: string | null } | null };

/** The small picture of a frame's bird, or else of the whole frame. */
export const birdThumb = ({ bird, thumbPath }: Pictured) => bird?.cropPath ?? thumbPath;
