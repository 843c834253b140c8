export function Card({title, action, children}) {
    return (
        <section className="card">
            <header>
                <h2>{title}</h2>
                {action}
            </header>
            {children}
        </section>
    );
}

export function Row({label, description, children}) {
    return (
        <div className="row" role="group" aria-label={label}>
            <div>
                <strong>{label}</strong>
                {description && <small>{description}</small>}
            </div>
            <div className="row-controls">{children}</div>
        </div>
    );
}

/** @param {{options: Array<[value: any, label: string]>}} props */
export function Choice({options, value, onChange}) {
    return (
        <div className="choice">
            {options.map(([optionValue, label]) => (
                <button key={label} aria-pressed={optionValue === value} onClick={() => onChange(optionValue)}>
                    {label}
                </button>
            ))}
        </div>
    );
}
