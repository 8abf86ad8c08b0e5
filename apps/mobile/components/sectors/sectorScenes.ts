/** A line drawing as SVG paths, in drawing order. */
export interface SectorScene {
  /** Faint outlines in the distance. */
  background: string
  /** Filled outlines; each hides what is behind it. */
  shapes: string[]
  /** Lit windows and lamps. */
  highlights: string
}

export const SCENE_SIZE = { width: 400, height: 116 }

export const SHOWROOM_SCENE: SectorScene = {
  background: `M0 104H400
    M62 104V22M338 104V22M62 26Q200 46 338 26M0 34Q34 33 62 26M338 26Q366 33 400 34
    M80 28.5l5 12l7-10.5M108 31.5l6 11.5l6-10.5M136 34l6 11l6-10.5
    M252 34.5l6 10.5l6-11M280 32.5l6 10.5l6-11.5M308 30l7 10.5l5-12
    M26 31.5l7 10l5-11.5M362 30l5 11.5l7-10
    M24 74H50M14 83H50M32 92H50M352 104V84h14l10 8h24`,
  shapes: [
    `M112 92q-6 0-6-6v-9q0-7 8-8l14-2q18-19 40-19h32q12 0 21 6l20 14l36 4q15 2 17 12v4q0 4-5 4z`,
    `M190 70v20M240 70q2 12-3 20M174 75h8M198 75h8`,
    `M131 91a13 13 0 1 0 26 0a13 13 0 1 0-26 0M247 91a13 13 0 1 0 26 0a13 13 0 1 0-26 0`,
    `M139 91a5 5 0 1 0 10 0a5 5 0 1 0-10 0M255 91a5 5 0 1 0 10 0a5 5 0 1 0-10 0`,
  ],
  highlights: `M140 67q13-13 28-13h19v13zM193 54h7q10 0 18 5l11 8h-36z
    M279 77l9 2l2 4h-11zM109 75h8v5h-8z`,
}

export const STREET_SCENE: SectorScene = {
  background: `M0 104H400
    M14 104V62h26v42M46 104V40h30v24M54 50h4M64 50h4M54 59h4M22 72h10M22 82h10
    M300 66V30h32v74M309 41h14M309 51h14M309 61h14M340 104V54h24v50M348 65h8M348 75h8M372 104V72h28
    M126 20a9 9 0 1 0 11 12a8 8 0 0 1-11-12`,
  shapes: [
    `M76 104V72l28-20l28 20v32zM98 104V86h12v18`,
    `M218 46V26h10v28z`,
    `M156 104V58l44-34l44 34v46z`,
    `M148 64l52-40l52 40l-52-40M192 104V82q8-9 16 0v22`,
    `M264 104V66h46v38zM260 66h54M292 104V88h11v16`,
    `M136 86a8 10 0 1 0 16 0a8 10 0 1 0-16 0M144 92v12`,
  ],
  highlights: `M194 50a6 6 0 1 0 12 0a6 6 0 1 0-12 0M167 74h15v15h-15zM218 74h15v15h-15z
    M99 66h10v10h-10zM271 73h12v9h-12zM291 73h12v9h-12zM271 88h12v9h-12z`,
}
