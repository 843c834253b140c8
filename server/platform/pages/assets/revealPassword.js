/* eslint-env browser */

// Without scripts, the buttons stay hidden and the form still works.
document.querySelectorAll('button.reveal').forEach((button) => {
    const input = document.getElementById(button.getAttribute('aria-controls'));

    button.hidden = false;
    button.addEventListener('click', () => {
        const isRevealed = input.type === 'password';

        input.type = isRevealed ? 'text' : 'password';
        button.setAttribute('aria-pressed', isRevealed);
    });
});
