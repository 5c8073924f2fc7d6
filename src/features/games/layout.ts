/** The games' menus and questions keep a phone's proportions on a tablet. */
export const GAME_WIDTH = 560;
