:root {
  -webkit-font-smoothing: antialiased;
  font-synthesis: none;
  scrollbar-color: var(--color-edge) transparent;
}

:root.dark {
  color-scheme: dark;
}

@layer base {
  * {
    scrollbar-width: thin;
  }

  :focus-visible {
    outline: 2px solid var(--color-info);
    outline-offset: 2px;
  }
}

input::-webkit-calendar-picker-indicator {
  display: none;
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

/* Each weight of Inter is a family, so the weight itself is there for Chinese, which the system's typeface draws. */
.font-medium {
  font-weight: 500;
}

.font-semibold {
  font-weight: 600;
}

.font-bold {
  font-weight: 700;
}

/* A covered screen keeps its size. A list of rows without height would draw them all, and fetch every page. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
