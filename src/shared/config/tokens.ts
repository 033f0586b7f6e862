export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const

export const CORNER = { badge: 4, field: 8, card: 12, sheet: 16, pill: 24 } as const

export const TEXT_SIZE = { caption: 12, small: 14, body: 16, heading: 18, title: 24 } as const

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 48
