@font-face {
  font-family: Poppins-Regular;
  src: url('/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('/fonts/Poppins-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A tablet draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

.waiting {
  margin: auto;
  font: 14px system-ui;
  color: #5c6874;
  animation: appear 0s 3s backwards;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}

.system-prompt {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font: 15px system-ui;
  text-align: center;
}
.system-prompt button {
  width: 100%;
  height: 44px;
  margin-top: 8px;
  border: 0;
  border-radius: 10px;
  font: inherit;
}
