/* The app measures the root element, so it has a phone's width in any window. */
html {
  max-width: 430px;
  height: 100%;
  margin: auto;
  background: rgb(var(--border));
}
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}

/* A phone draws no focus outline, and grows a multiline input with its text. */
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}

.date-time-input {
  padding: 14px;
  border-radius: 14px;
  background: rgb(var(--muted));
  font: 16px Inter-Regular;
}

.authentication-prompt {
  margin: auto;
  width: 280px;
  padding: 20px;
  border-radius: 22px;
  font: 15px Inter-Regular;
  text-align: center;
}
.authentication-prompt button {
  width: 100%;
  margin-top: 8px;
  padding: 12px;
  border-radius: 22px;
  background: rgb(var(--muted));
}

/* A phone keeps a covered screen laid out. Under the web navigator's
   display: none, a list would measure zero and lose its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;

  &,
  * {
    visibility: hidden !important;
  }
}
