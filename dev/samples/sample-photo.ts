const PHOTO_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="400" height="680" viewBox="0 0 400 680">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#6FA8DC"/><stop offset=".6" stop-color="#FFDDB0"/>
  </linearGradient>
  <rect width="400" height="680" fill="url(#sky)"/>
  <circle cx="330" cy="250" r="40" fill="#FFF4D6"/>
  <path d="M0 370 80 240l90 110 70-70 60 60 50-40 50 50v330H0z" fill="#7F92BC"/>
  <path d="M0 420q100-60 200-10t200-20v290H0z" fill="#4F9579"/>
  <path d="M0 510q130-60 240-20t160-10v200H0z" fill="#2C6E57"/>
  <path d="M108 340c0-150 184-150 184 0l10 120q-102 50-204 0z" fill="#3A2722"/>
  <path d="M40 680c0-150 60-198 160-198s160 48 160 198z" fill="#F0A23B"/>
  <path d="M170 420h60v66q-30 44-60 0z" fill="#C98B66"/>
  <ellipse cx="200" cy="352" rx="72" ry="90" fill="#E2A681"/>
  <path d="M122 345c-4-135 164-130 156 0q-22-22-40-58-50 46-116 58z" fill="#3A2722"/>
  <circle cx="173" cy="354" r="6" fill="#3A2722"/>
  <circle cx="227" cy="354" r="6" fill="#3A2722"/>
  <path d="M173 392h54c-6 30-48 30-54 0z" fill="#FFFFFF"/>
</svg>`;

export const SAMPLE_PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(PHOTO_SVG.trim())}`;
